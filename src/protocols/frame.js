/**
 * Returns a frame in which nothing is known; a decoder fills in what its format carries.
 * Levels are percentages from 0 to 100. Null means unknown or not applicable.
 */
export const createFrame = protocol => ({
  protocol,
  modelId: null,
  color: null,
  left: null,
  right: null,
  case: null,
  single: null,
  leftCharging: false,
  rightCharging: false,
  caseCharging: false,
  singleCharging: false,
  leftInEar: null,
  rightInEar: null,
  wornCount: null,
  leftInCase: null,
  rightInCase: null,
  lidOpen: null,
  lidCounter: null,
  senderSide: null,
  isClone: false,
});

export const hasKnownLevel = frame =>
  frame.left !== null || frame.right !== null || frame.case !== null || frame.single !== null;

/** Each battery is `{level, isCharging}`. */
export function setSplitBatteries(frame, leftBattery, rightBattery, caseBattery) {
  frame.left = leftBattery.level;
  frame.leftCharging = leftBattery.isCharging;
  frame.right = rightBattery.level;
  frame.rightCharging = rightBattery.isCharging;
  frame.case = caseBattery.level;
  frame.caseCharging = caseBattery.isCharging;
}

export function setSingleBattery(frame, battery) {
  frame.single = battery.level;
  frame.singleCharging = battery.isCharging;
}
