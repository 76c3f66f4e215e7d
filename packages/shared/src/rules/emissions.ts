export interface EmissionFactors {
  petrolGPerKm: number;
  vehicleKwhPerKm: number;
  gridGPerKwh: number;
}

/** A petrol car's emissions over `distanceM`, less those of the electricity used. */
export function estimateCo2AvoidedG(
  distanceM: number,
  { petrolGPerKm, vehicleKwhPerKm, gridGPerKwh }: EmissionFactors
): number {
  const avoidedGPerKm = petrolGPerKm - vehicleKwhPerKm * gridGPerKwh;
  return Math.max(0, Math.round((avoidedGPerKm * distanceM) / 1000));
}
