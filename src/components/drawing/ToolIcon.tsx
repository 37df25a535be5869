import { Path, Svg } from 'react-native-svg';

import type { ToolName } from '../../lib/tools/toolState';

const ICON_SIZE = 24;

/** Outlines on a 24 pt grid, drawn to match Ionicons, which has no geometry instruments. */
const ICON_PATHS: Record<ToolName, string> = {
  select: 'M6.5 4L19 11.8L12.9 13.3L10 19.2Z',
  ruler: 'M3 16.2L16.2 3L21 7.8L7.8 21ZM6.6 12.6L8.8 14.8M9.6 9.6L11.2 11.2M12.6 6.6L14.8 8.8',
  compass:
    'M12 2V4M14 6A2 2 0 0 1 10 6A2 2 0 0 1 14 6M11.2 8L6 21.5M12.8 8L18 21.5M5.5 14.2Q12 18.6 18.5 14.2',
  protractor:
    'M2 18A10 10 0 0 1 22 18ZM8 18A4 4 0 0 1 16 18M12 8V10.6M5 11L6.8 12.8M19 11L17.2 12.8',
  point:
    'M14 12A2 2 0 0 1 10 12A2 2 0 0 1 14 12M11.4 11.4H12.6V12.6H11.4ZM12 3V6.5M12 17.5V21M3 12H6.5M17.5 12H21',
  eraser: 'M13.5 4L20.5 11L11.5 20H8.5L3 14.5ZM8 9.5L15 16.5M11.5 20H20.5',
};

interface ToolIconProps {
  readonly tool: ToolName;
  readonly color: string;
}

export function ToolIcon({ tool, color }: ToolIconProps) {
  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE}>
      <Path
        d={ICON_PATHS[tool]}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
