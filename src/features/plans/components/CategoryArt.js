import { ART } from '../../../assets/art';
import { ArtTile } from '../../../components/common';
import { CATEGORY_GRADIENTS } from '../model/categories';

/** `category` is a Plan category, or `vibe`. */
export function CategoryArt({ category, ...props }) {
  return (
    <ArtTile
      source={ART[category]}
      gradient={CATEGORY_GRADIENTS[category]}
      {...props}
    />
  );
}
