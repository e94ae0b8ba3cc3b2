/** Push needs a vendor, and Kulis ships with none. */
export default null;
