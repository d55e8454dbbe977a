import { typeface } from './typeface';

/** The menus' type. The weight also picks the system's face for Chinese, Japanese and Korean. */
export const faces = {
  title: typeface('title', '700'),
  button: typeface('button', '700'),
  text: typeface('text', '400'),
  strong: typeface('strong', '700'),
};
