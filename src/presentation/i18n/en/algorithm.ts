export const algorithm = {
  title: 'Algorithm',
};
