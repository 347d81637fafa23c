export const MAP_ATTRIBUTION = '© OpenStreetMap contributors, GeoNames';
