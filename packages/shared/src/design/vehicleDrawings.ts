// Side views of the four body styles, facing right, as SVG path data.
import type { BodyStyle } from '../contract/vehicles.ts';

export const VEHICLE_CANVAS = { width: 240, height: 108, groundY: 101 };

export const VEHICLE_PART_COLORS = {
  glassTop: '#46566E',
  glassBottom: '#141922',
  trim: '#15171C',
  tire: '#24262B',
  rim: '#C9CED8',
  highlight: '#FFFFFF',
  headlight: '#DDF0FF',
  taillight: '#F5382C',
  shadow: '#000000',
};

interface VehicleDrawing {
  /** Gradient stops from the roof to the sill. */
  paint: [top: string, middle: string, bottom: string];
  wheels: { rearX: number; frontX: number; radius: number; spokeCount: number };
  body: string;
  glass: string;
  /** Dark parts: pillars, sill, air intake and lamp housing. */
  trim: string;
  /** The reflection along the shoulder. */
  highlight: string;
  /** The concave part of the doors. */
  shade: string;
  seams: string;
  handles: string;
  mirror: string;
  headlight: string;
  taillight: string;
}

export const VEHICLE_DRAWINGS: Record<BodyStyle, VehicleDrawing> = {
  sedan: {
    paint: ['#F4F6FA', '#CDD3DE', '#8F98A9'],
    wheels: { rearX: 55, frontX: 191, radius: 17, spokeCount: 10 },
    body: 'M14 86C9 84 7 78 7 72L9 63 9 55C18 54 28 53 36 51 54 41 72 34 104 33.5 132 33 146 39 170 53 194 54 216 58 227 64 232 67 234 72 234 78L233 86Q232 90 226 90H38Z',
    glass:
      'M52 52C66 42 80 37.5 105 37 130 36.5 142 42 162 55 125 55.5 84 54.5 52 52Z',
    trim: 'M107 37h4l3 18.2h-6ZM73 41.7l2.5-.8-1 12.7-3-.2ZM11 83l27 3h176l19 .5q-1 3.5-7 3.5H38L14 86ZM220 77l14-1v5l-17 1ZM209 61q13 1.5 21 6l1.5 3q-15-1-22.5-9Z',
    highlight: 'M22 57C80 57 150 58 204 59.5 150 62 80 62 22 57Z',
    shade: 'M79 80C110 79 145 75 168 69L166 82 79 83Z',
    seams: 'M111 55q2 15 0 31M164 56q5 14 1 30M64 54q3 8 12 15',
    handles: 'M76 62.5h9M120 63.5h9',
    mirror: 'M151 51q5-2 8 1l2 5-9-1q-2-2-1-5Z',
    headlight: 'M214 63.5q8 3.5 15 4.5',
    taillight: 'M9.5 60.5q10-.5 19 .5',
  },
  fastback: {
    paint: ['#6FB0FF', '#1F66D6', '#0D3A8A'],
    wheels: { rearX: 53, frontX: 191, radius: 18, spokeCount: 5 },
    body: 'M15 87C9 84 6 78 6 72L9 63 6 55 20 54C48 44 76 36.5 108 36.5 132 36.5 144 42 166 55 192 54 216 61 228 69 233 72 235 76 235 80L234 88Q233 91 227 91H38Z',
    glass:
      'M54 52C72 44 88 40 108 40 128 40 140 45 157 57 120 58 84 56.5 54 52Z',
    trim: 'M105 40h4l2 17.2-6-.2ZM9 81l29 6h176l20 .5q-1 3.5-7 3.5H38L15 87ZM221 79l14 0-.5 5.5H216ZM208 62q14 3 22 9l1 2q-16-1-23-11ZM165 69l3-1-2 13h-2Z',
    highlight:
      'M20 58C42 54 62 56 82 60 120 62 160 59 202 60 160 62 120 65 82 63 62 59 42 57 20 58Z',
    shade: 'M78 76C105 82 140 79 163 71L162 84 78 85Z',
    seams: 'M108 57q3 15 0 30M158 58q5 14 1 29M66 54q2 8 10 15',
    handles: 'M78 65h9M117 66h9',
    mirror: 'M146 53q5-2 8 1l3 5-10-1q-2-2-1-5Z',
    headlight: 'M213 65q7 5 15 6.2',
    taillight: 'M9 61.5q12-1.5 22-.5',
  },
  suv: {
    paint: ['#9BA3B1', '#5C6472', '#363B46'],
    wheels: { rearX: 56, frontX: 188, radius: 19.5, spokeCount: 7 },
    body: 'M16 84C11 82 9 77 9 71L10 52C12 44 18 34 24 27L19 23C50 19 90 18 120 19 140 20 150 28 169 43 192 44 214 47 225 52 230 55 232 60 232 67L231 82Q230 87 223 87H36Z',
    glass:
      'M27 42C30 35 34 29 40 26.5 66 23.5 96 23 119 23.5 136 24 145 31 161 45 116 45.5 68 45 27 42Z',
    trim: 'M108 23.3h4l3 22h-6ZM66 24.3l6-.4-3 20.4-8-.4ZM9.5 75l24 3h180l18 1-.5 3q-1 5-8 5H36L16 84q-5.5-2-6.5-9ZM219 67l13-1-.2 7-14 1ZM206 51q14 0 22.5 4l2 4.5q-18 0-24.5-8.5ZM44 20l4-3q36-3 70-1.5l5 3.5-7-1.5q-34-1-67 1.3Z',
    highlight: 'M24 47C80 48 150 48 202 49.5 150 53 80 52 24 47Z',
    shade: 'M82 71C110 70 140 68 163 62L161 74 83 75Z',
    seams: 'M112 45q2 17 0 33M162 46q4 14 0 32M65 45q2 10 11 17',
    handles: 'M75 54h10M121 55h10',
    mirror: 'M149 40q6-2 9 1l2 6-10-1q-2-3-1-6Z',
    headlight: 'M211 53.5q8 3 17 3.5',
    taillight: 'M11 51.5q10-1 20 0',
  },
  van: {
    paint: ['#FBF3E4', '#DCC9A8', '#A08B69'],
    wheels: { rearX: 52, frontX: 193, radius: 17.5, spokeCount: 12 },
    body: 'M13 87C8 86 6 81 6 75L6 50C7 36 10 24 14 16L11 12C50 8 108 8 140 10 160 11 174 24 196 43 210 46 223 51 229 57 233 61 234 67 234 74L233 85Q232 90 225 90H34Z',
    glass:
      'M15 41C16 32 18 24 22 17.5 60 14 108 14 139 15 156 16 168 27 187 46 130 45.5 70 44 15 41Z',
    trim: 'M124 14.6h5l4 30.8-8-.2ZM64 15.2l7-.3-1 28.7-8-.3ZM7 82l27 3h199q-1 5-8 5H34L13 87q-4.5-1-6-5ZM221 73l13-1-.4 7-15 1ZM208 51q13 1 21.5 7l2.5 5q-17-2-24-12Z',
    highlight: 'M14 46C80 48 150 49 204 50.5 150 54 80 52 14 46Z',
    shade: 'M77 77C110 77 145 74 170 68L168 81H77Z',
    seams: 'M129 46q1 20 0 39M181 46q1 9-5 19M66 44q0 15 7 26M22 53l44 2',
    handles: 'M113 56.5h10M135 57h10',
    mirror: 'M173 39q6-2 9 1l2 8-10-2q-2-3-1-7Z',
    headlight: 'M213 54q7 4.5 15.5 6',
    taillight: 'M8.5 45q-1 8-.7 16',
  },
};
