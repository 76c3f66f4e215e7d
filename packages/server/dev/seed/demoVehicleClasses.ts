// Four fictional electric models, priced in any currency.
import type { VehicleClass } from '@evenfare/shared/contract/vehicles';

const MODELS = [
  {
    id: 'aria',
    displayName: 'Aria Sedan',
    bodyStyle: 'sedan',
    seats: 4,
    luggageCount: 2,
    baseFare: 500,
    perKm: 185,
    perMin: 45,
    minFare: 1200,
    stopFee: 200,
  },
  {
    id: 'terra',
    displayName: 'Terra SUV',
    bodyStyle: 'suv',
    seats: 6,
    luggageCount: 4,
    baseFare: 700,
    perKm: 235,
    perMin: 55,
    minFare: 1600,
    stopFee: 250,
  },
  {
    id: 'vela',
    displayName: 'Vela GT',
    bodyStyle: 'fastback',
    seats: 3,
    luggageCount: 2,
    baseFare: 900,
    perKm: 290,
    perMin: 70,
    minFare: 2200,
    stopFee: 300,
  },
  {
    id: 'halo',
    displayName: 'Halo Lounge',
    bodyStyle: 'van',
    seats: 7,
    luggageCount: 6,
    baseFare: 1100,
    perKm: 320,
    perMin: 75,
    minFare: 2600,
    stopFee: 300,
  },
] as const;

export function listDemoVehicleClasses(currency: string): VehicleClass[] {
  return MODELS.map(model => ({
    ...model,
    id: `${model.id}-${currency.toLowerCase()}`,
    currency,
    active: true,
  }));
}
