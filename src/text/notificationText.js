import {COMPONENT_LABELS, describeComponent, formatLevel, formatPhoneReportedLevel} from './formatLevels';

const WAITING_TEXT = 'Waiting for the first reading';

const describeBuds = componentKeys =>
  componentKeys.length === 2 ? 'Both earbuds' : `${COMPONENT_LABELS[componentKeys[0]]} earbud`;

function describeLowBattery(name, componentKeys, battery) {
  const levels = componentKeys.map(key => `${COMPONENT_LABELS[key]} ${formatLevel(battery[key].level)}`).join(' · ');
  const subject = componentKeys.includes('single') ? 'battery' : describeBuds(componentKeys).toLowerCase();
  return {title: `${name}: ${subject} low`, body: `${levels}. Time to charge.`};
}

const ALERT_TEXTS = {
  lowBattery: describeLowBattery,
  caseFull: name => ({title: `${name}: case fully charged`, body: 'The case is at 100%. You can unplug it.'}),
  lowCase: (name, componentKeys, battery) => ({
    title: `${name}: case low`,
    body: `The case is at ${formatLevel(battery.case.level)}. Charge it so your earbuds don't come out empty.`,
  }),
  leftBehind: (name, componentKeys) => ({
    title: `Did you leave ${name} behind?`,
    body: `${describeBuds(componentKeys)} ${componentKeys.length === 2 ? 'were' : 'was'} out of the case when the signal was lost.`,
  }),
};

export const getAlertText = ({kind, componentKeys}, name, battery) => ALERT_TEXTS[kind](name, componentKeys, battery);

/** 'Left 80% · Right 75% · Case 40% charging' for a DeviceSummary. */
export function describeLevels({components, phoneReportedLevel}) {
  if (phoneReportedLevel !== null) {
    return formatPhoneReportedLevel(phoneReportedLevel);
  }
  const knownComponents = components.filter(component => component.level !== null);
  return knownComponents.length > 0 ? knownComponents.map(describeComponent).join(' · ') : WAITING_TEXT;
}

/** The ongoing notification for the DeviceSummary of each connected device. */
export function getServiceText(summaries) {
  if (summaries.length === 0) {
    return {title: 'Earmark is watching your battery', body: 'Nothing is connected'};
  }
  if (summaries.length === 1) {
    return {title: summaries[0].name, body: describeLevels(summaries[0])};
  }
  return {
    title: `${summaries.length} devices connected`,
    body: summaries.map(summary => `${summary.name}: ${describeLevels(summary)}`).join('\n'),
  };
}
