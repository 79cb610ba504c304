import {FORM_FACTOR_LABELS, getModelName} from '../../../text/labels';

/** Such as ['AirPods Pro', 'Earbuds']. The model is left out if it is unknown or repeats the device's name. */
export function getModelLabels(device) {
  const modelName = getModelName(device);
  const formFactorLabel = FORM_FACTOR_LABELS[device.formFactor];
  return modelName === null || modelName === device.displayName ? [formFactorLabel] : [modelName, formFactorLabel];
}
