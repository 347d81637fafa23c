export const MAP_ATTRIBUTION = '© OpenStreetMap © GeoNames';
