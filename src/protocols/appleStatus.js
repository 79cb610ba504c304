// The status byte of a proximity message describes the buds by role (sender, primary), not by side.
const PRIMARY_IN_EAR = 1 << 1;
const BOTH_IN_CASE = 1 << 2;
const SECONDARY_IN_EAR = 1 << 3;
const ANY_IN_CASE = 1 << 4;
const SENDER_IS_LEFT = 1 << 5;
// Only a bud inside the case sends as the secondary.
const SENDER_IS_SECONDARY = 1 << 6;

export const isSenderLeft = status => (status & SENDER_IS_LEFT) !== 0;

export const isSenderInCase = status => (status & (BOTH_IN_CASE | SENDER_IS_SECONDARY)) !== 0;

export const isOtherBudInCase = status =>
  (status & BOTH_IN_CASE) !== 0 || (status & (ANY_IN_CASE | SENDER_IS_SECONDARY)) === ANY_IN_CASE;

export function decodeInEarFlags(status) {
  const isPrimaryLeft = isSenderLeft(status) !== ((status & SENDER_IS_SECONDARY) !== 0);
  return {
    leftInEar: (status & (isPrimaryLeft ? PRIMARY_IN_EAR : SECONDARY_IN_EAR)) !== 0,
    rightInEar: (status & (isPrimaryLeft ? SECONDARY_IN_EAR : PRIMARY_IN_EAR)) !== 0,
  };
}

/** AirPods Max reuse the bits: on the head, bit 5 and at least one in-ear bit are set and bit 2 is clear. */
export const areHeadphonesWorn = status =>
  (status & (SENDER_IS_LEFT | BOTH_IN_CASE)) === SENDER_IS_LEFT && (status & (PRIMARY_IN_EAR | SECONDARY_IN_EAR)) !== 0;
