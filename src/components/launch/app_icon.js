import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../context';

const SHEETS = [
  {x: 38, y: 17, opacity: 0.4},
  {x: 30, y: 22, opacity: 0.65},
  {x: 22, y: 28, opacity: 1},
];

export function AppIcon({size}) {
  const {accent} = useTheme().colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={23} fill={accent} />
      {SHEETS.map(sheet => (
        <Rect
          key={sheet.x}
          {...sheet}
          width={42}
          height={54}
          rx={7}
          fill="#FFFFFF"
        />
      ))}
      <Path
        d="M32 43h22M32 54h22M32 65h13"
        stroke={accent}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
