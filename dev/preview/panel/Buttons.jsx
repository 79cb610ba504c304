/** `actions` maps each label to its function, which receives no argument. */
const Buttons = ({actions}) => (
  <div className="buttons">
    {Object.entries(actions).map(([label, action]) => (
      <button key={label} onClick={() => action()}>
        {label}
      </button>
    ))}
  </div>
);

export default Buttons;
