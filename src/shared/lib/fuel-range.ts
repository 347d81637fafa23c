/** Returns the vehicle's range on sealed roads, less its reserve. */
export function getUsableRangeKm(vehicle: {
  fuelRangeKm: number;
  fuelReservePercent: number;
}): number {
  return (vehicle.fuelRangeKm * (100 - vehicle.fuelReservePercent)) / 100;
}
