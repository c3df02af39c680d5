export interface NativeLibrary {
  readonly name: string;
  /** An SPDX expression. */
  readonly licence: string;
  /** `owner/name` on GitHub. */
  readonly repository: string;
  readonly textPaths: readonly string[];
}

/** Only these licences have one text for every project. The others name their copyright holder. */
const TEXT_PATHS: Readonly<Partial<Record<string, readonly string[]>>> = {
  'Apache-2.0': ['node_modules/manifold-3d/LICENSE'],
  'LGPL-2.1-only WITH OCCT-exception-1.0': [
    'scripts/licences/OCCT_LGPL_EXCEPTION.txt',
    'node_modules/replicad-opencascadejs/LICENSE',
  ],
};

/** Each row is a name, a licence and a repository, under the package that brings the library. */
const LIBRARY_ROWS = [
  // replicad-opencascadejs, manifold-3d
  ['Open CASCADE Technology', 'LGPL-2.1-only WITH OCCT-exception-1.0', 'Open-Cascade-SAS/OCCT'],
  ['Clipper2', 'BSL-1.0', 'AngusJohnson/Clipper2'],
  // react-native
  ['AndroidX', 'Apache-2.0', 'androidx/androidx'],
  ['Boost', 'BSL-1.0', 'boostorg/boost'],
  ['double-conversion', 'BSD-3-Clause', 'google/double-conversion'],
  ['fast_float', 'MIT', 'fastfloat/fast_float'],
  ['fbjni', 'Apache-2.0', 'facebookincubator/fbjni'],
  ['fmt', 'MIT', 'fmtlib/fmt'],
  ['Folly', 'Apache-2.0', 'facebook/folly'],
  ['Fresco', 'MIT', 'facebook/fresco'],
  ['glog', 'BSD-3-Clause', 'google/glog'],
  ['Hermes', 'MIT', 'facebook/hermes'],
  ['Kotlin', 'Apache-2.0', 'JetBrains/kotlin'],
  ['OkHttp', 'Apache-2.0', 'square/okhttp'],
  ['Okio', 'Apache-2.0', 'square/okio'],
  ['SoLoader', 'Apache-2.0', 'facebook/SoLoader'],
  ['Yoga', 'MIT', 'facebook/yoga'],
  // expo, expo-modules-core, expo-file-system, expo-gl, expo-image-picker
  ['Android Image Cropper', 'Apache-2.0', 'CanHub/Android-Image-Cropper'],
  ['Apache Commons Codec', 'Apache-2.0', 'apache/commons-codec'],
  ['Apache Commons IO', 'Apache-2.0', 'apache/commons-io'],
  ['Brotli', 'MIT', 'google/brotli'],
  ['kotlinx.coroutines', 'Apache-2.0', 'Kotlin/kotlinx.coroutines'],
  ['stb_image', 'MIT OR Unlicense', 'nothings/stb'],
  ['Zstandard', 'BSD-3-Clause', 'facebook/zstd'],
  ['zstd-kmp', 'Apache-2.0', 'square/zstd-kmp'],
  // expo-image
  ['AndroidSVG', 'Apache-2.0', 'BigBadaboom/androidsvg'],
  ['APNG4Android', 'Apache-2.0', 'penfeizhou/APNG4Android'],
  ['dav1d', 'BSD-2-Clause', 'videolan/dav1d'],
  ['Glide', 'BSD-2-Clause AND MIT AND Apache-2.0', 'bumptech/glide'],
  ['Glide Transformations', 'Apache-2.0', 'wasabeef/glide-transformations'],
  ['libavif', 'BSD-2-Clause', 'AOMediaCodec/libavif'],
  ['SDWebImage', 'MIT', 'SDWebImage/SDWebImage'],
  // @shopify/react-native-skia
  ['Expat', 'MIT', 'libexpat/libexpat'],
  ['FreeType', 'FTL', 'freetype/freetype'],
  ['HarfBuzz', 'MIT-Modern-Variant', 'harfbuzz/harfbuzz'],
  ['ICU', 'Unicode-3.0', 'unicode-org/icu'],
  ['libjpeg-turbo', 'IJG AND BSD-3-Clause AND Zlib', 'libjpeg-turbo/libjpeg-turbo'],
  ['libpng', 'libpng-2.0', 'pnggroup/libpng'],
  ['libwebp', 'BSD-3-Clause', 'webmproject/libwebp'],
  ['piex', 'Apache-2.0', 'google/piex'],
  ['Skia', 'BSD-3-Clause', 'google/skia'],
  ['Wuffs', 'Apache-2.0', 'google/wuffs'],
  ['zlib', 'Zlib', 'madler/zlib'],
  // @op-engineering/op-sqlite, react-native-compressor, react-native-screens
  ['SQLite', 'blessing', 'sqlite/sqlite'],
  ['mp4parser', 'Apache-2.0', 'sannies/mp4parser'],
  ['Material Components', 'Apache-2.0', 'material-components/material-components-android'],
];

/** The open-source libraries that packages compile in or fetch through Gradle and CocoaPods. */
export const NATIVE_LIBRARIES: readonly NativeLibrary[] = LIBRARY_ROWS.map(
  ([name, licence, repository]) => ({
    name,
    licence,
    repository,
    textPaths: TEXT_PATHS[licence] ?? [],
  }),
);
