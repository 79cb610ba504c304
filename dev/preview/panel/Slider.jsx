const Slider = ({label, value, unit, min = 0, max = 100, onChange}) => (
  <div className="field">
    {label}
    <input
      type="range"
      aria-label={label}
      min={min}
      max={max}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
    />
    <span className="value">
      {value}
      {unit}
    </span>
  </div>
);

export default Slider;
