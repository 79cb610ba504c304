import WidgetPreview from '../../../src/layouts/WidgetPreview';

const HomeWidget = ({simulator: {phone, app, launcher}, widgetId, bounds, isEditing}) => {
  const model = phone.widgets.getModel(widgetId);
  const openWidget = () => (model?.device ? phone.links.deliverUrl(model.device.url) : app.openApp());

  return (
    <div className="widget" style={bounds}>
      <button className="widget-content" aria-label={`Widget ${widgetId}`} disabled={isEditing} onClick={openWidget}>
        {model && <WidgetPreview model={model} {...bounds} />}
      </button>
      {isEditing && (
        <div className="widget-actions">
          <button className="pill" onClick={() => launcher.reconfigureWidget(widgetId)}>
            Reconfigure
          </button>
          <button className="pill" onClick={() => launcher.removeWidget(widgetId)}>
            Remove
          </button>
        </div>
      )}
    </div>
  );
};

export default HomeWidget;
