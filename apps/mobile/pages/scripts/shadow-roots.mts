/** Runs before a page's own scripts, and notes each shadow root, since a closed one cannot be found later. */
export function noteShadowRoots(): void {
  Element.prototype.attachShadow = new Proxy(Element.prototype.attachShadow, {
    apply(attach, host, options) {
      const value = Reflect.apply(attach, host, options);
      Reflect.defineProperty(host, Symbol.for("shadowRoot"), { value });
      return value;
    },
  });
}

/** An element's shadow root, if it is open or `noteShadowRoots` saw it. */
export function shadowRootOf(host: Element): ShadowRoot | undefined {
  return host.shadowRoot ?? Reflect.get(host, Symbol.for("shadowRoot"));
}
