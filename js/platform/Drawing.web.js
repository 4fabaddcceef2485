const RIGID = {flexShrink: 0};

// Every row has icons, and the browser's own elements take half the components that react-native-svg's do.
export function Drawing({size, viewBox, ...path}) {
  return (
    <svg aria-hidden width={size} height={size} viewBox={viewBox} style={RIGID}>
      <path {...path} />
    </svg>
  );
}
