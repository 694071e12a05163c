// exifreader's declarations reference Node's types. This empty package answers that reference, so
// that Node's globals stay undefined when shipped code is type-checked.
export {};
