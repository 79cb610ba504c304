// Decides which saved device, if any, an advertisement belongs to. docs/attribution.md explains the rules.
export {attributeFrame} from './attributeFrame';
export {createIdentificationState, findIdentificationCandidate} from './identification';
export {
  confirmSource,
  countSimilarPairs,
  createAttributionState,
  forgetSource,
  isAttributedAddress,
  recordConnect,
  recordDisconnect,
} from './state';
