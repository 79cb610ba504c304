/** The simple class names of the AppWidgetProviders in android/, by widget size. */
export const WIDGET_NAMES = {s: 'SmallWidget', m: 'MediumWidget', l: 'LargeWidget'};

export const getProviderSize = widgetName => Object.keys(WIDGET_NAMES).find(size => WIDGET_NAMES[size] === widgetName);
