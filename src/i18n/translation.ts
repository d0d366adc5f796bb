/** The keys of `Source` for a language whose only plural form is `other`. */
export type Translation<Source> = {
  [
    Key in keyof Source as Key extends `${string}_${'one' | 'two' | 'few'}` ? never : Key
  ]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
