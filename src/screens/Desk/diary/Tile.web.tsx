// Plain elements, since a desk's first frame has 80 tiles and React Native's cost several times as much here.
import type { GestureResponderEvent } from 'react-native';
import { claimTap } from '../../../contexts/display/lastTap';
import type { TileProps } from './Tile';

const CSS = `
.tile { position: absolute; left: 2px; width: calc(100% - 4px); display: flex; flex-direction: column;
  justify-content: center; padding: 0 6px; border: 0; border-radius: 6px; overflow: hidden; cursor: pointer;
  font: 12px/16px -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  text-align: left; align-items: stretch }
.tile.tall { justify-content: flex-start; padding-top: 4px }
.tile:hover { filter: brightness(0.96) }
.tile:active { opacity: 0.6 }
.tile > * { flex: none; overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
.tile > b { font-size: 13px }
.tile > b:only-child { font-size: 12px; line-height: 13px }
.tile > b + span { display: -webkit-box; -webkit-box-orient: vertical; white-space: normal; overflow-wrap: anywhere }`;

export const Tile = ({
  label,
  top,
  height,
  fill,
  ink,
  above,
  title,
  below,
  linesBelow,
  onPress,
}: TileProps) => (
  <button
    type="button"
    aria-label={label}
    className={above ? 'tile tall' : 'tile'}
    style={{ top, height, background: fill, color: ink }}
    onClick={(event) => claimTap(event as unknown as GestureResponderEvent) && onPress()}
  >
    {above && <span>{above}</span>} <b>{title}</b>{' '}
    {below && <span style={{ WebkitLineClamp: linesBelow }}>{below}</span>}
    {/* React puts it in the page's head, once. */}
    <style href="tile" precedence="default">
      {CSS}
    </style>
  </button>
);
