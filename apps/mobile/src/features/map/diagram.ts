// Everything that needs Skia. Import this module dynamically, after `graphics.load()`.
export { loadFonts } from './drawing/text';
export { DiagramView } from './screen/DiagramView';
