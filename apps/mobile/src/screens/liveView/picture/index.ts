export { LivePicture } from './LivePicture';
export { useLivePicture, type LivePictureHandle } from './useLivePicture';
