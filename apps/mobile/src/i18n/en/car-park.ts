export const carPark = {};
