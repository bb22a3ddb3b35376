export { renderSceneClip } from './clip/sceneClip';
export { decodeFrameCode } from './frameCode';
export { createSceneRenderer, type SceneRenderer } from './sceneRenderer';
export type { SceneName, SceneView } from './viewport';
