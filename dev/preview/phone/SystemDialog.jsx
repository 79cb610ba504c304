const SystemDialog = ({dialog: {title, message, actions}}) => (
  <div className="system dialog-backdrop">
    <div className="dialog" role="dialog" aria-label={title}>
      <h2>{title}</h2>
      {message && <p>{message}</p>}
      {actions.map(({label, select}) => (
        <button key={label} onClick={select}>
          {label}
        </button>
      ))}
    </div>
  </div>
);

export default SystemDialog;
