const FULL_LEVEL = 100;

// A reading has no in-case flag. A bud charges only inside the case.
const areBudsFullInCase = reading =>
  reading.left === FULL_LEVEL && reading.right === FULL_LEVEL && reading.leftCharging && reading.rightCharging;

/** The `single` level of a split device is that of a worn bud, so it says nothing about a charge. */
export const isFullCharge = (reading, hasSplitBattery) =>
  hasSplitBattery ? reading.case === FULL_LEVEL || areBudsFullInCase(reading) : reading.single === FULL_LEVEL;
