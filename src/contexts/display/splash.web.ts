// A browser's splash is the card that the server paints for a match's link.
import type { PaintedLink } from '../../types/api/preview';

const card = document.getElementById('link');

export const hideSplash = () => card?.remove();

export const paintedLink = card?.dataset.link ? (JSON.parse(card.dataset.link) as PaintedLink) : undefined;
