/** Returns texts that give the age of a DeviceSummary's reading, longest first. */
export function getReadingTexts({hasReading, isStale, readingTimeText}) {
  if (!hasReading) {
    return ['No reading yet'];
  }
  return isStale ? [`Stale · ${readingTimeText}`, readingTimeText] : [readingTimeText];
}

export const getConnectionText = ({isConnected}) => (isConnected ? 'Connected' : 'Not connected');
