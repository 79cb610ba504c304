const Toggle = ({label, isOn, onChange}) => (
  <label className="toggle">
    {label}
    <input type="checkbox" role="switch" checked={isOn} onChange={event => onChange(event.target.checked)} />
  </label>
);

export default Toggle;
