export { PhotoPermissionSheet } from './PhotoPermissionSheet';
export { useImageDownload } from './useImageDownload';
