export { LivePicture } from './LivePicture';
export { useLivePicture } from './useLivePicture';
