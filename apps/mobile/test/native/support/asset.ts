// Stands for any file that Metro would turn into an asset reference.
export default 1;
