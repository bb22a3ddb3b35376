export { renderSceneClip } from './clip/sceneClip';
export { decodeFrameCode } from './frameCode';
export { createSceneRenderer } from './sceneRenderer';
export type { SceneName, SceneView } from './viewport';
