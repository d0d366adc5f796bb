import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { CATEGORY_PALETTES } from '@/theme';
import type { Category, Product } from '@/types/records';

import { CategoryArt } from './CategoryArt';

interface ThumbnailProps {
  category: Category;
  size: number;
  imageUri?: string | null;
}

/** The photo covers the artwork, which therefore shows when the file is missing. */
export function Thumbnail({ category, size, imageUri }: ThumbnailProps): ReactElement {
  const frame = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: CATEGORY_PALETTES[category].tint,
  };
  return (
    <View aria-hidden style={[styles.thumbnail, frame]}>
      <CategoryArt category={category} size={size * 0.82} />
      {imageUri && (
        // A disk cache would keep a copy of the photo after its product is deleted.
        <Image source={{ uri: imageUri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

export function ProductThumbnail({
  product,
  size,
}: {
  product: Product;
  size: number;
}): ReactElement {
  const { photos } = useServices();
  const imageUri = product.photoUri && photos.resolveUri(product.photoUri);
  return <Thumbnail category={product.category} size={size} imageUri={imageUri} />;
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
