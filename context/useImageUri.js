export default function useImageUri() {
  return null;
}
