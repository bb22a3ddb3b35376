export function LiveViewScreen() {
  return null;
}
