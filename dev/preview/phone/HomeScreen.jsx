import {useState} from 'react';
import SvgIcon from '../SvgIcon';
import HomeWidget from './HomeWidget';
import {useWidgetBounds} from './useWidgetBounds';

const SIZE_LABELS = {s: 'Small', m: 'Medium', l: 'Large'};

const HomeScreen = ({simulator}) => {
  const {phone, app, launcher} = simulator;
  const [isEditing, setIsEditing] = useState(false);
  const widgetBounds = useWidgetBounds();
  const widgets = phone.widgets.getPlacedWidgets();

  return (
    <section className="home above-app" aria-label="Home screen">
      <div className="widget-grid">
        {widgets.map(({widgetId, size}) => (
          <HomeWidget
            key={widgetId}
            simulator={simulator}
            widgetId={widgetId}
            bounds={widgetBounds[size]}
            isEditing={isEditing}
          />
        ))}
      </div>
      {isEditing && (
        <div className="widget-picker">
          {Object.entries(SIZE_LABELS).map(([size, label]) => (
            <button
              key={size}
              className="pill"
              aria-label={`Add ${label.toLowerCase()} widget`}
              onClick={() => launcher.addWidget(size)}
            >
              + {label}
            </button>
          ))}
        </div>
      )}
      <div className="dock">
        <button onClick={app.openApp}>
          <span className="app-icon">
            <SvgIcon name="earbuds" size={28} />
          </span>
          Earmark
        </button>
        <button onClick={() => setIsEditing(!isEditing)}>
          <span className="app-icon neutral">
            <SvgIcon name={isEditing ? 'check' : 'widgets-outline'} size={26} />
          </span>
          {isEditing ? 'Done' : 'Widgets'}
        </button>
      </div>
    </section>
  );
};

export default HomeScreen;
