<?xml version="1.0" encoding="UTF-8"?>
<mime-info xmlns="http://www.freedesktop.org/standards/shared-mime-info">
  <mime-type type="application/dmn+xml">
    <comment>DMN decision model</comment>
    <comment xml:lang="de">DMN-Entscheidungsmodell</comment>
    <comment xml:lang="es">Modelo de decisión DMN</comment>
    <comment xml:lang="fr">Modèle de décision DMN</comment>
    <comment xml:lang="ja">DMN デシジョンモデル</comment>
    <comment xml:lang="pt">Modelo de decisão DMN</comment>
    <comment xml:lang="uk">Модель рішень DMN</comment>
    <acronym>DMN</acronym>
    <expanded-acronym>Decision Model and Notation</expanded-acronym>
    <sub-class-of type="application/xml"/>
    <icon name="terrace"/>
    <glob pattern="*.dmn"/>
  </mime-type>
</mime-info>
