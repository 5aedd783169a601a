import type { View } from 'react-native';

export interface PickedImage {
  uri: string;
  /** Capture time as an ISO 8601 UTC timestamp; null when the image does not state one. */
  takenAt: string | null;
}

export type ImagePickResult =
  | { status: 'picked'; images: PickedImage[] }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' };

export interface ImagePicker {
  /** Returns at most `maxCount` images. */
  pickFromLibrary(maxCount: number): Promise<ImagePickResult>;
  captureWithCamera(): Promise<ImagePickResult>;
  /** Deletes the picker's own copies of `images`, and never a gallery original. */
  deleteTemporaryFiles(images: PickedImage[]): Promise<void>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ResizeOptions {
  maxLongEdge: number;
  /** JPEG quality from 0 to 1. */
  quality: number;
}

export interface ResizedImage extends ImageSize {
  uri: string;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without EXIF to the cache directory, and never enlarges. Rejects when
   * the source cannot be decoded.
   */
  resizeImage(sourceUri: string, options: ResizeOptions): Promise<ResizedImage>;
}

/** Renders `view` to a temporary PNG file of exactly `size` pixels, and returns its URI. */
export type CaptureView = (view: View, size: ImageSize) => Promise<string>;
