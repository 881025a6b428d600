// Metro does not tree-shake, so each icon is imported by a path that the package leaves untyped.
declare module 'iconsax-react-nativejs/dist/esm/*' {
  import type {Icon} from 'iconsax-react-nativejs';

  const glyph: Icon;
  export default glyph;
}
