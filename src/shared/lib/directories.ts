// The top-level directories of the `FileStore`. `wipeData` must cover each of them.

export const PHOTO_DIRECTORY = 'photos'
export const LEAFLET_DIRECTORY = 'leaflets'
export const DOWNLOAD_DIRECTORY = 'downloads'
