const EARBUDS = {
  formFactor: 'earbuds',
  hasSplitBattery: true,
  hasCase: true,
  hasEarDetection: true,
  chargingHoldMs: 0,
  earDetectionLimit: null,
};
const SINGLE_BATTERY_EARBUDS = {...EARBUDS, hasSplitBattery: false, hasCase: false, hasEarDetection: false};
const HEADPHONES = {...SINGLE_BATTERY_EARBUDS, formFactor: 'headphones'};

/**
 * Keyed by the model id in wire order.
 * - hasCase: the model reports a case level and a lid state.
 * - chargingHoldMs: how long the charging bit can stay clear during a charge.
 * - earDetectionLimit: 'late' if removal is announced with a delay, 'oneSide' if only for one bud.
 */
export const APPLE_MODELS = {
  '0x0220': {...EARBUDS, name: 'AirPods 1'},
  '0x0F20': {...EARBUDS, name: 'AirPods 2'},
  '0x1320': {...EARBUDS, name: 'AirPods 3'},
  '0x1920': {...EARBUDS, name: 'AirPods 4'},
  '0x1B20': {...EARBUDS, name: 'AirPods 4 with ANC'},
  '0x3620': {...EARBUDS, name: 'AirPods 5'},
  '0x3020': {...EARBUDS, name: 'AirPods 5 with wireless charging case'},
  '0x0E20': {...EARBUDS, name: 'AirPods Pro'},
  '0x1420': {...EARBUDS, name: 'AirPods Pro 2 (Lightning)', earDetectionLimit: 'late'},
  '0x2420': {...EARBUDS, name: 'AirPods Pro 2 (USB-C)', earDetectionLimit: 'late'},
  '0x2720': {...EARBUDS, name: 'AirPods Pro 3', earDetectionLimit: 'oneSide'},
  '0x0B20': {...EARBUDS, name: 'Powerbeats Pro'},
  '0x1D20': {...EARBUDS, name: 'Powerbeats Pro 2'},
  '0x1220': {...EARBUDS, name: 'Beats Fit Pro'},
  '0x2F20': {...EARBUDS, name: 'Powerbeats Fit'},
  '0x1120': {...EARBUDS, name: 'Beats Studio Buds', hasEarDetection: false},
  '0x1620': {...EARBUDS, name: 'Beats Studio Buds +', hasEarDetection: false},
  '0x2620': {...EARBUDS, name: 'Beats Solo Buds', hasCase: false, hasEarDetection: false},
  '0x0320': {...SINGLE_BATTERY_EARBUDS, name: 'Powerbeats3'},
  '0x0D20': {...SINGLE_BATTERY_EARBUDS, name: 'Powerbeats 4'},
  '0x0520': {...SINGLE_BATTERY_EARBUDS, name: 'BeatsX'},
  '0x1020': {...SINGLE_BATTERY_EARBUDS, name: 'Beats Flex'},
  '0x0A20': {...HEADPHONES, name: 'AirPods Max', hasEarDetection: true},
  '0x1F20': {...HEADPHONES, name: 'AirPods Max (USB-C)', hasEarDetection: true, chargingHoldMs: 30000},
  '0x2D20': {...HEADPHONES, name: 'AirPods Max 2', hasEarDetection: true},
  '0x0620': {...HEADPHONES, name: 'Beats Solo3'},
  '0x0C20': {...HEADPHONES, name: 'Beats Solo Pro'},
  '0x2520': {...HEADPHONES, name: 'Beats Solo 4'},
  '0x0920': {...HEADPHONES, name: 'Beats Studio3'},
  '0x1720': {...HEADPHONES, name: 'Beats Studio Pro'},
  '0x3820': {...HEADPHONES, name: 'Beats 360'},
};

const MODELS_BY_ID = new Map(Object.entries(APPLE_MODELS));
const MODEL_IDS_BY_VALUE = new Map(Object.keys(APPLE_MODELS).map(modelId => [Number(modelId), modelId]));

export const getAppleModel = modelId => MODELS_BY_ID.get(modelId);

/** Returns the table key for a 16-bit value (0x0e20 gives '0x0E20'), or undefined. */
export const findAppleModelId = value => MODEL_IDS_BY_VALUE.get(value);
