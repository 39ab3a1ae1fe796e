// Plain JavaScript, because a worker thread is loaded by Node itself.
const { compareSync, hashSync } = require('bcryptjs');

module.exports = ({ digest, hash, cost }) =>
  hash === undefined ? hashSync(digest, cost) : compareSync(digest, hash);
