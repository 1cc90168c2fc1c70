export const apparatusKeys = {
  all: ['apparatus'],
  fleet: ['apparatus', 'fleet'],
};
