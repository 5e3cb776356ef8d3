export { entriesOfList } from "../../sync/storage/copyLists.js";
