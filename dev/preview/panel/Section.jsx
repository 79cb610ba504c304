import SvgIcon from '../SvgIcon';

const Section = ({title, icon, status, isInitiallyOpen = true, children}) => (
  <details className="section" open={isInitiallyOpen}>
    <summary>
      <SvgIcon name={icon} />
      <h2>{title}</h2>
      <span className="status">{status}</span>
      <SvgIcon name="chevron-down" />
    </summary>
    <div className="section-body">{children}</div>
  </details>
);

export default Section;
