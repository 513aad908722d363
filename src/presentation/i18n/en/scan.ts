export const scan = {
  title: 'Scan photo',
};
