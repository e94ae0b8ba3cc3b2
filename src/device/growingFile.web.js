export function openGrowingFile(type) {
  const pieces = [];
  return { append: (bytes) => pieces.push(bytes), close: () => URL.createObjectURL(new Blob(pieces, { type })) };
}
