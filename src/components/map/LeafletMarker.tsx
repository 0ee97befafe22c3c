import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { Point, Size } from './geometry';

interface Props {
  map: LeafletMap;
  at: Point;
  size: Size;
  /** How far below its top edge it touches the map. */
  tip: number;
  label: string;
  onPress?(): void;
  children: ReactNode;
}

/** Leaflet moves an empty element and React fills it, so a centre's name is never read as HTML. */
export function LeafletMarker({
  map,
  at: { lat, lng },
  size: { width, height },
  tip,
  label,
  onPress,
  children,
}: Props) {
  const [element] = useState(() => document.createElement('div'));
  const interactive = onPress !== undefined;
  const press = useEffectEvent(() => onPress?.());
  useEffect(() => {
    const icon = divIcon({
      html: element,
      className: '',
      iconSize: [width, height],
      iconAnchor: [width / 2, tip],
    });
    // Leaflet's click, unlike the browser's, leaves out a drag that began on the marker.
    const added = marker({ lat, lng }, { icon, interactive, keyboard: interactive })
      .on('click', () => press())
      .on('keydown', ({ originalEvent: { key } }) => (key === 'Enter' || key === ' ') && press())
      .addTo(map);
    return () => void added.remove();
  }, [map, element, lat, lng, width, height, tip, interactive]);
  return createPortal(
    <div role="img" aria-label={label}>
      {children}
    </div>,
    element,
  );
}
