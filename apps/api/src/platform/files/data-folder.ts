// Names in DATA_DIR. A backup uses the same ones.
export const PHOTOS = "photos";
export const SECRETS = "secrets.json";
