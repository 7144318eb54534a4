const OVERLAY_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
};

/** An invisible select element over `children`. */
export default function OptionPicker({ label, options, value, onChange, children }) {
  return (
    <div style={{ position: 'relative' }}>
      {children}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={OVERLAY_STYLE}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value} label={option.label} />
        ))}
      </select>
    </div>
  );
}
