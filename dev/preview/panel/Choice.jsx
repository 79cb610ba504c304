/** `options` maps each value to its label. */
const Choice = ({label, options, value, onChange}) => (
  <div className="field">
    {label}
    <div className="choice" role="group" aria-label={label}>
      {Object.entries(options).map(([optionValue, optionLabel]) => (
        <button key={optionValue} aria-pressed={optionValue === value} onClick={() => onChange(optionValue)}>
          {optionLabel}
        </button>
      ))}
    </div>
  </div>
);

export default Choice;
