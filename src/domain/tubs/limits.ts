export const MAX_TUB_COUNT = 50;
export const MAX_TUB_NAME_LENGTH = 40;
export const MIN_VOLUME_LITRES = 200;
export const MAX_VOLUME_LITRES = 5000;
export const MAX_SEAT_COUNT = 12;
export const MAX_FILTER_COUNT = 4;
