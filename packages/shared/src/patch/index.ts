export { applyBundlePatch, type BundlePatch } from './apply-patch';
export { createBundlePatchOperations } from './create-patch';
export { serializeBundleJson } from './serialize';
